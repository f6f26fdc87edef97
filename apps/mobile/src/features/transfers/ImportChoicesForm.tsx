import FileText from 'lucide-react-native/icons/file-text';

import type { LibraryItemKind } from '@/api/generated';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { ConditionField } from '@/features/library/form/ConditionField';
import { ModeField } from '@/features/library/form/ModeField';
import { formatCount, joinDetails } from '@/lib/text';

import { countOwnedRows, hasOfferedRows, type ImportChoices } from './importChoices';
import type { UploadedImport } from './ImportSourceCard';
import { FORMAT_LABELS, formatShelfName } from './importText';
import { ShelfChoiceRow } from './ShelfChoiceRow';

interface ImportChoicesFormProps {
  upload: UploadedImport;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function ImportChoicesForm({ upload, choices, onChange }: ImportChoicesFormProps) {
  const { format, row_count, invalid_isbn_row_count } = upload.libraryImport;
  const ownedRowCount = countOwnedRows(choices);
  const isbnNote =
    invalid_isbn_row_count > 0
      ? `The ISBN is not valid in ${formatCount(invalid_isbn_row_count, 'row')}. Title and author are enough to find matches.`
      : undefined;

  function changeKind(shelfName: string, kind: LibraryItemKind | null) {
    const shelfChoices = choices.shelfChoices.map((choice) =>
      choice.shelf.name === shelfName ? { ...choice, kind } : choice,
    );
    onChange({ ...choices, shelfChoices });
  }

  return (
    <>
      <ListGroup footnote={isbnNote}>
        <ListRow
          icon={FileText}
          title={upload.fileName}
          subtitle={joinDetails([FORMAT_LABELS[format], formatCount(row_count, 'row')])}
        />
      </ListGroup>
      <ListGroup
        title="Where each shelf goes"
        footnote="Books you already have are not added twice."
      >
        {choices.shelfChoices.map(({ shelf, kind }) => (
          <ShelfChoiceRow
            key={shelf.name}
            shelfName={formatShelfName(shelf.name, choices.shelfChoices.length)}
            rowCount={shelf.row_count}
            kind={kind}
            onChange={(nextKind) => changeKind(shelf.name, nextKind)}
          />
        ))}
      </ListGroup>
      {ownedRowCount > 0 && (
        <ListGroup>
          <SwitchRow
            title="Offer the books I own"
            subtitle={`${formatCount(ownedRowCount, 'book')} marked as owned will go to Offered instead.`}
            value={choices.offersOwnedBooks}
            onChange={(offersOwnedBooks) => onChange({ ...choices, offersOwnedBooks })}
          />
        </ListGroup>
      )}
      {hasOfferedRows(choices) && (
        <>
          <ConditionField
            hint="For offered books that have none in the file."
            value={choices.condition}
            onChange={(condition) => onChange({ ...choices, condition })}
          />
          <ModeField value={choices.mode} onChange={(mode) => onChange({ ...choices, mode })} />
        </>
      )}
    </>
  );
}
