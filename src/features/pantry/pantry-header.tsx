import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { homesStrings } from '../../i18n/homes';
import { pantryStrings } from '../../i18n/pantry';
import { stockCheckStrings } from '../../i18n/stock-check';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Box } from '../../ui/primitives';
import { TabHeader } from '../../ui/tab-header';
import { TextField } from '../../ui/text-field';
import { useActiveHome } from '../data-access';

type PantryHeaderProps = {
  /** `null` while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
};

export function PantryHeader({ searchText, onSearchTextChange }: PantryHeaderProps) {
  const home = useActiveHome();
  return (
    <>
      <TabHeader
        overline={home.name}
        overlineAction={{ label: homesStrings.switcher(home.name), onPress: () => router.navigate('/homes') }}
        title={pantryStrings.title}
      >
        <IconButton
          icon={ClipboardCheck}
          label={stockCheckStrings.title}
          onPress={() => router.navigate('/stock-check')}
        />
        {searchText === null ? (
          <IconButton icon={Search} label={pantryStrings.search} onPress={() => onSearchTextChange('')} />
        ) : (
          <IconButton icon={X} label={pantryStrings.closeSearch} onPress={() => onSearchTextChange(null)} />
        )}
        <IconButton
          icon={Plus}
          label={pantryStrings.addByName}
          onPress={() => router.navigate('/add-by-name')}
        />
      </TabHeader>
      {searchText !== null && (
        <Box paddingHorizontal="l" paddingBottom="xs">
          <TextField
            label={pantryStrings.searchField}
            placeholder={pantryStrings.searchField}
            isLabelHidden
            leading={<Icon icon={Search} color="muted" size={18} />}
            value={searchText}
            onChangeText={onSearchTextChange}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
          />
        </Box>
      )}
    </>
  );
}
