import { useLocalSearchParams } from 'expo-router';
import { CustomEntryForm } from './new-entry-form';

export function LogCustomFoodScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return <CustomEntryForm name={name.trim()} />;
}
