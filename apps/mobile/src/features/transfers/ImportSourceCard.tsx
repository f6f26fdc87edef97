import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@/api/errorText';
import type { LibraryImport } from '@/api/generated';
import { useUploadImportFile } from '@/api/hooks/transfers';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoverFan } from '@/components/CoverFan';
import { Text } from '@/components/Text';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { spacing } from '@/theme/metrics';

const MAX_FILE_MEGABYTES = 10;

export interface UploadedImport {
  fileName: string;
  libraryImport: LibraryImport;
}

export function ImportSourceCard({ onUpload }: { onUpload: (upload: UploadedImport) => void }) {
  const { documentPicker, files } = useDeviceServices();
  const uploadMutation = useUploadImportFile();
  const [errorText, setErrorText] = useState<string>();

  async function pickAndUploadFile() {
    setErrorText(undefined);
    const file = await documentPicker.pickTextDocument();
    if (!file) {
      return;
    }
    try {
      if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
        setErrorText(
          `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
        );
      } else {
        onUpload({ fileName: file.name, libraryImport: await uploadMutation.mutateAsync(file) });
      }
    } finally {
      await files.deleteFile(file);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <CoverFan width={64} />
        <Text variant="heading" align="center">
          Bring your books along
        </Text>
        <Text color="textSecondary" align="center">
          The longer your wanted list, the more matches you get. Nothing is offered unless you
          choose it.
        </Text>
      </View>
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
      <Button
        label="Choose a file"
        icon={FileUp}
        isBusy={uploadMutation.isPending}
        onPress={() => void pickAndUploadFile().catch((error) => setErrorText(getErrorText(error)))}
      />
      <Text variant="caption" align="center">
        CSV or TSV · up to {MAX_FILE_MEGABYTES} MB, 20,000 rows
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
});
