import { colors } from '../../theme';
import { Text } from '../ui/Text';

export function StepIntro({ heading, text }: { heading: string; text?: string }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="lead" weight="bold">
        {heading}
      </Text>
      {text !== undefined && <Text color={colors.secondary}>{text}</Text>}
    </>
  );
}
