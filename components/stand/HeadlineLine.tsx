import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useArticleOpener } from '@/hooks/useArticleOpener';
import { useStockHeadlines } from '@/hooks/useStockHeadlines';

import { Sized } from './Sized';
import { shared } from './styles';

/** The stock's latest headline, which opens its article. With none, the line stays and is empty. */
export function HeadlineLine({ code, fontSize }: { code: string; fontSize: number }): ReactNode {
  const headline = useStockHeadlines()(code);
  const { open } = useArticleOpener();
  if (!headline) return <View style={styles.line} />;
  const source = `${headline.outlet} ${headline.time}`;
  return (
    <Touchable
      role="link"
      aria-label={`${headline.title}, ${source}`}
      onPress={() => open(headline.link)}
      style={[shared.row, styles.line]}
    >
      <Sized size={fontSize} tone="secondary" style={styles.source}>
        {source}
      </Sized>
      <Sized testID="stand-headline" size={Math.round(fontSize * 1.15)} style={shared.shrink}>
        {headline.title}
      </Sized>
    </Touchable>
  );
}

const styles = StyleSheet.create({ line: { height: size.target }, source: { flexShrink: 0 } });
