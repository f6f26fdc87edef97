import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CoverArt } from '@/theme/coverArt';
import { useTheme } from '@/theme/ThemeProvider';
import { fonts } from '@/theme/typography';

import { COVER_TEXT_WIDTH, COVER_TITLE_LINE_HEIGHT, layOutCoverTitle } from './coverTitleLayout';

const MIN_WIDTH_WITH_AUTHOR = 72;

interface GeneratedCoverProps extends CoverArt {
  title: string;
  author?: string | null;
  width: number;
}

export const GeneratedCover = memo(function GeneratedCover({
  palette,
  pattern,
  title,
  author,
  width,
}: GeneratedCoverProps) {
  const { colors } = useTheme();
  const { fontSize, maxLineCount } = layOutCoverTitle(title);
  const textBlockStyle = { top: width * 0.11, left: width * 0.11, width: width * COVER_TEXT_WIDTH };
  const titleStyle = {
    color: palette.text,
    fontSize: width * fontSize,
    lineHeight: width * fontSize * COVER_TITLE_LINE_HEIGHT,
  };
  const authorStyle = { color: palette.text, fontSize: width * 0.056, marginTop: width * 0.045 };

  return (
    <View style={{ backgroundColor: palette.background }}>
      <Svg width={width} height={width * 1.5} viewBox="0 0 200 300">
        {pattern.map(({ path, color, strokeWidth }) => (
          <Path
            key={color}
            d={path}
            fill={strokeWidth ? 'none' : palette[color]}
            stroke={strokeWidth ? palette[color] : 'none'}
            strokeWidth={strokeWidth}
          />
        ))}
        <Path d="M0 0h9v300H0Z" fill={colors.white} fillOpacity={0.1} />
        <Path d="M9 0h5v300H9Z" fill={colors.black} fillOpacity={0.14} />
      </Svg>
      <View style={[styles.textBlock, textBlockStyle]}>
        <Text
          allowFontScaling={false}
          numberOfLines={maxLineCount}
          style={[styles.title, titleStyle]}
        >
          {title}
        </Text>
        {author && width >= MIN_WIDTH_WITH_AUTHOR ? (
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.author, authorStyle]}>
            {author}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  textBlock: { position: 'absolute' },
  title: { fontFamily: fonts.displayBold },
  author: { fontFamily: fonts.mono, textTransform: 'uppercase' },
});
