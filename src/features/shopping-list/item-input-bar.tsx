import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Keyboard, TextInput } from 'react-native';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { voiceStrings } from '../../i18n/voice';
import { FieldError } from '../../ui/field-error';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Box, useAppTheme } from '../../ui/primitives';
import { useToastClearance } from '../../ui/toast/toast-offset';
import { useVoiceInput, VoiceButton } from '../voice';
import type { ItemInput } from './use-item-input';

const SINGLE_LINE_LENGTH = 18;
const MAX_LINE_COUNT = 3;

export function ItemInputBar({ input: { text, error, changeText, submitText } }: { input: ItemInput }) {
  const { colors, sizes, spacing, textVariants, options } = useAppTheme();
  const voice = useVoiceInput(submitText);
  const hasText = text.trim() !== '';
  const value = voice.isListening ? voice.partialTranscript : text;
  const validBorderColor = voice.isListening ? 'primary' : 'outline';
  const measureBar = useToastClearance();

  return (
    <Box gap="xs" paddingHorizontal="l" paddingVertical="s" onLayout={measureBar}>
      <FieldError message={error} />
      <Box flexDirection="row" alignItems="flex-end" gap="s">
        <Box
          flex={1}
          flexDirection="row"
          alignItems="center"
          paddingLeft="l"
          backgroundColor="card"
          borderRadius="sheet"
          borderWidth={1}
          borderColor={error ? 'danger' : validBorderColor}
        >
          {voice.isListening && <Icon icon={AudioLines} color="primary" size={20} />}
          {!voice.isListening && !hasText && <Icon icon={Plus} color="muted" size={20} />}
          <TextInput
            accessibilityLabel={shoppingListStrings.input}
            placeholder={voice.isListening ? voiceStrings.listening : shoppingListStrings.input}
            value={value}
            readOnly={voice.isListening}
            onChangeText={changeText}
            onSubmitEditing={() => (hasText ? submitText(text) : Keyboard.dismiss())}
            // A single-line field would drop the line breaks of a pasted list.
            multiline
            numberOfLines={value.length > SINGLE_LINE_LENGTH || value.includes('\n') ? MAX_LINE_COUNT : 1}
            submitBehavior="submit"
            returnKeyType="done"
            placeholderTextColor={colors.muted}
            selectionColor={colors.primary}
            keyboardAppearance={options.colorScheme}
            style={{
              ...textVariants.defaults,
              flex: 1,
              minWidth: 0,
              paddingHorizontal: spacing.s,
              paddingVertical: (sizes.touchTarget - textVariants.defaults.lineHeight) / 2,
              color: colors.text,
              outlineStyle: 'solid',
              outlineWidth: 0,
            }}
          />
          {hasText && (
            <IconButton
              variant="plain"
              icon={X}
              label={shoppingListStrings.clearInput}
              onPress={() => changeText('')}
            />
          )}
        </Box>
        {hasText ? (
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={shoppingListStrings.add}
            onPress={() => submitText(text)}
          />
        ) : (
          <VoiceButton voice={voice} />
        )}
      </Box>
    </Box>
  );
}
