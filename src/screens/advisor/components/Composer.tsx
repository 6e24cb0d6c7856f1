import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';

interface ComposerProps {
  draft: string;
  errorMessage: string | undefined;
  isReplying: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: () => void;
  onStop: () => void;
}

export function Composer({
  draft,
  errorMessage,
  isReplying,
  onChangeDraft,
  onSend,
  onStop,
}: ComposerProps) {
  return (
    <>
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2 rounded-[26px] bg-surface p-1 pl-4">
        <TextInput
          aria-label="Message"
          placeholder="Ask about your log"
          multiline
          value={draft}
          onChangeText={onChangeDraft}
          maxFontSizeMultiplier={2}
          placeholderTextColor={useColor('muted')}
          selectionColor={useColor('accent')}
          className="max-h-32 min-h-11 min-w-0 flex-1 px-0 py-[11px] font-normal text-[16px] text-foreground"
        />
        {isReplying ? (
          <IconButton icon={Square} label="Stop" variant="primary" onPress={onStop} />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            variant="primary"
            isDisabled={draft.trim() === ''}
            onPress={onSend}
          />
        )}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
        Helps you review your log. Not medical advice.
      </Text>
    </>
  );
}
