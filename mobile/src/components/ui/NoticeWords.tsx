import { colors } from '../../theme';
import { Text } from './Text';

export function NoticeWords({ title, detail }: { title: string; detail?: string }) {
  return (
    <>
      <Text weight="bold">{title}</Text>
      {detail !== undefined && (
        <Text variant="hint" color={colors.secondary}>
          {detail}
        </Text>
      )}
    </>
  );
}
