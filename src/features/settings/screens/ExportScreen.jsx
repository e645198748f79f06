import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import { Banner, DetailScreen, ListRow, LoadingIndicator, Section } from '@/shared/components';
import { useJournal, useServices } from '@/shared/state';
import { textStyles } from '@/shared/theme';
import { isBackfilling } from '@/sync';
import { createExportFile, EXPORT_FORMATS } from '../exportFormats';

export function ExportScreen() {
  const journal = useJournal();
  const { clock, files } = useServices();
  const isIncomplete = useStore(journal.store, ({ cursors }) => isBackfilling(cursors));
  const {
    mutate: exportFile,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async (format) => files.shareTextFile(await createExportFile(journal, format, clock.now())),
  });

  return (
    <DetailScreen title="Export">
      <Text style={textStyles.secondary}>Your data is yours. Choose a file, then where to save or send it.</Text>
      {isIncomplete && (
        <Banner message="Your history is still loading on this phone. You can export once it has all arrived." />
      )}
      {isError && (
        <Banner tone="error" message="The file couldn’t be made. Check that this phone has free space and try again." />
      )}
      <Section title="Files">
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format.id}
            icon={Share}
            title={format.title}
            subtitle={format.subtitle}
            label={`Export ${format.id}`}
            disabled={isIncomplete || isPending}
            onPress={() => exportFile(format)}
          />
        ))}
      </Section>
      {isPending && <LoadingIndicator message="Preparing your file…" />}
    </DetailScreen>
  );
}
