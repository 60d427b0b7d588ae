import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { createHome } from '../../commands/create-home';
import { renameHome } from '../../commands/rename-home';
import { commonStrings } from '../../i18n/common';
import { homesStrings } from '../../i18n/homes';
import { type Home, homesQuery } from '../../storage/queries/homes';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { FormTextField, nameSchema, useSheetForm } from '../forms';
import { PremiumGuard, useIsPremium } from '../premium';

const homeSchema = z.object({ name: nameSchema });

function HomeNameForm({ home }: { home: Home | undefined }) {
  const executeCommand = useExecuteCommand();
  const isPremium = useIsPremium();
  const { control, submitForm } = useSheetForm({
    schema: homeSchema,
    defaultValues: { name: home?.name ?? '' },
    saveValues: ({ name }) =>
      home
        ? executeCommand(renameHome, { homeId: home.id, name }, () => homesStrings.renamed).isSaved
        : executeCommand(createHome, { name }).isSaved,
  });

  if (!home && !isPremium) {
    return (
      <SheetScreen title={homesStrings.create}>
        <PremiumGuard featureName={homesStrings.create} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen
      title={home ? homesStrings.rename : homesStrings.create}
      footer={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={homesStrings.name}
        placeholder={homesStrings.namePlaceholder}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </SheetScreen>
  );
}

/** Renames the home `homeId`, or creates a home without that parameter. */
export function HomeNameScreen() {
  const { homeId } = useLocalSearchParams<{ homeId?: string }>();
  const home = useStorageQuery(homesQuery).find(({ id }) => id === homeId);
  return homeId && !home ? <NotFoundScreen /> : <HomeNameForm home={home} />;
}
