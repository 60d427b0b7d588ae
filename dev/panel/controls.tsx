import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';
import type { Observable } from '../fakes/observable';
import { useObservable } from '../fakes/use-observable';

const styles = StyleSheet.create({
  section: { gap: 8, padding: 16, borderTopWidth: 1, borderColor: '#3A3F45' },
  title: { color: '#FFFFFF', fontSize: 16, fontWeight: '700' },
  text: { color: '#E4E7EB', fontSize: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  group: { gap: 4 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 6,
    backgroundColor: '#3A3F45',
  },
  selected: { backgroundColor: '#1D5FBF' },
  dimmed: { opacity: 0.5 },
  input: { minHeight: 44, padding: 10, borderRadius: 6, backgroundColor: '#FFFFFF', color: '#000000' },
});

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function Row({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <Text selectable testID={testID} style={styles.text}>
      {children}
    </Text>
  );
}

export function PanelInput({ label, ...inputProps }: TextInputProps & { label: string }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor="#666666"
      style={styles.input}
      {...inputProps}
    />
  );
}

type PanelButtonProps = { label: string; isDisabled?: boolean; onPress: () => void };

export function PanelButton({ label, isDisabled, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

type RadioGroupProps<Value> = { label: string; observable: Observable<Value>; options: NoInfer<Value>[] };

export function RadioGroup<Value extends string | boolean>({
  label,
  observable,
  options,
}: RadioGroupProps<Value>) {
  const selectedOption = useObservable(observable);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <PanelText>{label}</PanelText>
      <Row>
        {options.map((option) => (
          <Pressable
            key={String(option)}
            role="radio"
            aria-checked={option === selectedOption}
            onPress={() => observable.set(option)}
            style={[styles.button, option === selectedOption && styles.selected]}
          >
            <Text style={styles.text}>{String(option)}</Text>
          </Pressable>
        ))}
      </Row>
    </View>
  );
}
