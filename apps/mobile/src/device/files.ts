/** A JSON-serializable reference to a file, which the next launch deletes unless it is retained. */
export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
  /** Size in bytes. */
  size: number;
}

export interface TextFile {
  name: string;
  /** MIME type. */
  type: string;
  content: string;
}

export interface FileService {
  /** The value of a file field in a request that uses `MULTIPART_REQUEST_OPTIONS`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Keeps the file across launches, until `deleteFile`. */
  retainFile(file: LocalFile): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Opens the system's save dialog. */
  saveTextFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickerResult =
  { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePickerService {
  pickImages(options: { source: ImageSource; maxCount: number }): Promise<ImagePickerResult>;
}

export interface DocumentPickerService {
  /** Picks a CSV, TSV or plain text file. Resolves to null if the user cancels. */
  pickTextDocument(): Promise<LocalFile | null>;
}
