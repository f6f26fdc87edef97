import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';

import { useExportLibrary } from '@/api/hooks/transfers';
import { showErrorToast } from '@/api/showErrorToast';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/toast';

import { ImportSourceCard, type UploadedImport } from './ImportSourceCard';

const SOURCE_INSTRUCTIONS = [
  { title: 'Goodreads', subtitle: 'On the website: My Books, Import and export, Export Library.' },
  { title: 'StoryGraph', subtitle: 'Manage Account, Export StoryGraph Library.' },
  { title: 'LibraryThing', subtitle: 'More, Import/Export, Export as Tab-Delimited Text.' },
  {
    title: 'Your own spreadsheet',
    subtitle: 'Name the columns Title, Author and ISBN. Save as CSV.',
  },
];

export function TransferOverview({ onUpload }: { onUpload: (upload: UploadedImport) => void }) {
  const exportMutation = useExportLibrary();

  function exportLibrary() {
    exportMutation.mutate(undefined, {
      onSuccess: (outcome) => {
        if (outcome === 'saved') {
          showToast('Library exported');
        }
      },
      onError: showErrorToast,
    });
  }

  return (
    <ScreenLayout variant="pushed" title="Import and export" isScrollable>
      <OfflineBanner message="Importing and exporting need a connection." />
      <ImportSourceCard onUpload={onUpload} />
      <ListGroup>
        <ListRow
          icon={Download}
          title="Export my library"
          subtitle="A CSV file, without photos."
          {...(exportMutation.isPending
            ? { trailing: <ActivityIndicator aria-label="Exporting" /> }
            : { onPress: exportLibrary })}
        />
      </ListGroup>
      <ListGroup title="Where to get your file">
        {SOURCE_INSTRUCTIONS.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListGroup>
    </ScreenLayout>
  );
}
