import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { BaseTextInput } from './BaseTextInput';
import { CharacterCounter } from './CharacterCounter';
import { IconButton } from './IconButton';
import { Text } from './Text';

const COUNTER_THRESHOLD_RATIO = 0.9;

interface ComposerProps {
  placeholder: string;
  maxLength: number;
  /** A rejection puts the text back; the caller reports the error. */
  onSend: (text: string) => unknown;
  initialText?: string;
  onTextChange?: (text: string) => void;
  leading?: ReactNode;
}

/** Holds the draft itself, so that typing re-renders nothing else on the screen. */
export function Composer({
  placeholder,
  maxLength,
  onSend,
  initialText = '',
  onTextChange,
  leading,
}: ComposerProps) {
  const styles = useStyles();
  const [draft, setDraft] = useState(initialText);
  const text = draft.trim();
  const characterCount = countCharacters(text);
  const canSend = characterCount > 0 && characterCount <= maxLength;

  const reportDraft = useEffectEvent((nextDraft: string) => onTextChange?.(nextDraft));
  useEffect(() => {
    reportDraft(draft);
  }, [draft]);

  const sendDraft = async () => {
    setDraft('');
    try {
      await onSend(text);
    } catch {
      setDraft((newerDraft) => `${text}\n${newerDraft}`.trim());
    }
  };

  return (
    <View style={styles.composer}>
      {characterCount > maxLength * COUNTER_THRESHOLD_RATIO && (
        <CharacterCounter count={characterCount} maxCount={maxLength} />
      )}
      <View style={styles.row}>
        {leading}
        <View style={styles.box}>
          {/* An invisible copy of the draft sets the height, from one line up to the maximum. */}
          <Text aria-hidden style={[styles.text, styles.sizer]}>{`${draft}\u200b`}</Text>
          <BaseTextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={draft}
            onChangeText={setDraft}
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="accent"
          isDisabled={!canSend}
          onPress={() => void sendDraft()}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  box: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  text: { paddingHorizontal: spacing.lg, paddingTop: 11, paddingBottom: 11, lineHeight: 20 },
  sizer: { opacity: 0 },
  input: { textAlignVertical: 'top' },
}));
