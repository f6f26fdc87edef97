import type {
  Genre,
  LibraryItemCondition,
  LibraryItemKind,
  LibraryItemMode,
  LibraryItemStatus,
} from '@/api/generated';

export const KIND_LABELS: Record<LibraryItemKind, string> = {
  offered: 'Offered',
  wanted: 'Wanted',
  reading: 'Reading',
  read: 'Read',
};

export const CONDITION_LABELS: Record<LibraryItemCondition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
  worn: 'Worn',
};

export const CONDITION_DESCRIPTIONS: Record<LibraryItemCondition, string> = {
  new: 'Unread, just as it left the shop.',
  like_new: 'Read with care. No marks or creases.',
  good: 'Read, with light wear. No missing pages.',
  fair: 'Clear wear, or some notes and highlights.',
  worn: 'Well loved, but complete and readable.',
};

export const MODE_LABELS: Record<LibraryItemMode, string> = {
  exchange: 'Exchange',
  give: 'Give',
  either: 'Either',
};

export const STATUS_LABELS: Record<LibraryItemStatus, string> = {
  available: 'Available',
  reserved: 'Reserved',
  gone: 'Gone',
};

export const GENRE_LABELS: Record<Genre, string> = {
  fiction: 'Fiction',
  classics: 'Classics',
  fantasy: 'Fantasy',
  science_fiction: 'Science fiction',
  mystery: 'Mystery',
  thriller: 'Thriller',
  horror: 'Horror',
  romance: 'Romance',
  historical_fiction: 'Historical fiction',
  adventure: 'Adventure',
  young_adult: 'Young adult',
  children: "Children's",
  comics: 'Comics',
  poetry: 'Poetry',
  drama: 'Drama',
  biography: 'Biography',
  history: 'History',
  science: 'Science',
  philosophy: 'Philosophy',
  self_help: 'Self-help',
  business: 'Business',
  art: 'Art',
  cooking: 'Cooking',
  travel: 'Travel',
  nonfiction: 'Nonfiction',
};

function buildOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const KIND_OPTIONS = buildOptions(KIND_LABELS);
export const CONDITION_OPTIONS = buildOptions(CONDITION_LABELS);
export const MODE_OPTIONS = buildOptions(MODE_LABELS);
export const GENRE_OPTIONS = buildOptions(GENRE_LABELS);
