import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { splitLinks } from '@/lib/links';

import { openWebPage } from './openWebPage';
import { Text } from './Text';

interface LinkedTextProps {
  text: string;
  style?: ComponentProps<typeof Text>['style'];
}

/** A member's selectable text, whose web addresses open when pressed. */
export function LinkedText({ text, style }: LinkedTextProps): ReactElement {
  return (
    <Text selectable style={style}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openWebPage(url)}
            style={[style, styles.link]}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
