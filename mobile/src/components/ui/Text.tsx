import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, typefaces, typeScale } from '../../theme';

interface Lettering {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof typefaces.words;
  color?: string;
  /** For machine values. */
  mono?: boolean;
  /** How far the text size setting may enlarge it. Lower it only for what is large already, or drawn. */
  maxScale?: number;
}

/** Applies the text size setting itself, so that phones and browsers scale alike. */
export function useLettering({
  variant = 'body',
  weight = 'regular',
  color = colors.text,
  mono = false,
  maxScale = 2,
}: Lettering): TextStyle {
  const scale = Math.min(useFontScale(), maxScale);
  const { fontSize, lineHeight } = typeScale[variant];
  return {
    color,
    fontFamily: typefaces[mono ? 'values' : 'words'][weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}

type Props = TextProps & Lettering;

export function Text({ variant, weight, color, mono, maxScale, style, ...rest }: Props) {
  const lettering = useLettering({ variant, weight, color, mono, maxScale });
  return <NativeText allowFontScaling={false} style={[lettering, style]} {...rest} />;
}
