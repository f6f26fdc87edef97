// A file cannot always cross a slow connection within the usual timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

function createFormData(body: unknown): FormData {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(
    body as Record<string, string | Blob | undefined>,
  )) {
    if (value !== undefined) {
      formData.append(fieldName, value);
    }
  }
  return formData;
}

/**
 * Options for a generated API call that uploads a file. The generated serializer would encode React
 * Native's `{uri, name, type}` file part as JSON, and axios would default to a URL-encoded
 * Content-Type, which Android rejects for a multipart body.
 */
export const MULTIPART_REQUEST_OPTIONS = {
  bodySerializer: createFormData,
  headers: { 'Content-Type': 'multipart/form-data' },
  timeout: UPLOAD_TIMEOUT_MS,
};
