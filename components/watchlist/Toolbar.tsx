import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { SORTS, type Movers, type Sort } from '@/domain/watchlist';
import { watchlistEditMessages } from '@/locales/watchlistEdit';
import { showNotice } from '@/services/app/notices';
import { SHARE_FORMS, shareWatchlist } from '@/services/watchlist/share';
import { sortPreference } from '@/services/watchlist/sortPreference';

import { Menu } from './Menu';

/** Two lines of it fit the bar's fixed height. */
function Label(props: AppTextProps): ReactNode {
  return <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.2} {...props} />;
}

function Counts({ up, down, flat, uncounted }: Movers): ReactNode {
  const t = useMessages(watchlistEditMessages);
  if (up + down + flat === 0) return t.stocks(uncounted);
  return (
    <>
      {t.up}&nbsp;<Label tone="up">{up}</Label> · {t.down}&nbsp;<Label tone="down">{down}</Label>
      {flat > 0 && ` · ${t.flat(flat)}`}
      {uncounted > 0 && ` · ${t.uncounted(uncounted)}`}
    </>
  );
}

interface ToolbarProps {
  movers: Movers;
  sort: Sort;
  compact: boolean;
  editing: boolean;
  onEditing: (editing: boolean) => void;
}

export function Toolbar({ movers, sort, compact, editing, onEditing }: ToolbarProps): ReactNode {
  const t = useMessages(watchlistEditMessages);
  const [menu, setMenu] = useState<'sort' | 'share' | null>(null);
  const options = {
    sort: SORTS.map((option) => ({
      label: t.sorts[option],
      checked: option === sort,
      run: () => void sortPreference.set(option),
    })),
    share: SHARE_FORMS.map((form) => ({
      label: t.shareAs[form],
      async run() {
        const outcome = await shareWatchlist(form);
        if (outcome !== 'OFFERED') showNotice({ subject: 'share', text: t.shared[outcome] });
      },
    })),
  };

  return (
    <View style={styles.bar}>
      <Label testID="movers" numberOfLines={2} style={styles.summary}>
        {editing ? t.dragHint : <Counts {...movers} />}
      </Label>
      {!editing && (
        <>
          <Touchable aria-label={`${t.sort}: ${t.sorts[sort]}`} onPress={() => setMenu('sort')} style={styles.control}>
            {!compact && <Label tone="text">{t.sorts[sort]}</Label>}
            <Icon name={compact ? 'sort' : 'caret-down'} size={15} tone={sort === 'MINE' ? 'text' : 'accent'} />
          </Touchable>
          <Touchable aria-label={t.share} onPress={() => setMenu('share')} style={styles.control}>
            <Icon name="share-square-o" size={16} tone="text" />
          </Touchable>
        </>
      )}
      <Touchable onPress={() => onEditing(!editing)} style={styles.control}>
        <Label tone={editing ? 'accent' : 'text'}>{editing ? t.done : t.edit}</Label>
      </Touchable>
      {menu && <Menu title={t[menu]} note={t.notes[menu]} options={options[menu]} onClose={() => setMenu(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingLeft: space.tight },
  control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, paddingHorizontal: 6 },
});
