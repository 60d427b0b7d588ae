import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { joinSpokenParts } from '../../i18n/join-text';
import { Badge, BadgeRow } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme/tones';

type SettingsRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  badge?: { label: string; tone?: Tone };
  /** The route that the row opens. Without it the row is not a control. */
  href?: string;
};

export function SettingsRow({ icon, title, subtitle, badge, href }: SettingsRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      screenReaderLabel={joinSpokenParts([title, subtitle, badge?.label])}
      leading={<IconTile icon={icon} />}
      trailing={href ? <Icon icon={ChevronRight} color="muted" size={20} /> : null}
      onPress={href ? () => router.navigate(href) : undefined}
    >
      {badge && (
        <BadgeRow>
          <Badge {...badge} />
        </BadgeRow>
      )}
    </ListRow>
  );
}
