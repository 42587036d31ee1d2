import { useLayout } from '../../hooks/useLayout';

const ROOMY_WIDTH = 390;

/** Whether a card has room for full-size values and for icons in its chips. */
export function useRoomyColumn(): boolean {
  const { width, wide, fontScale } = useLayout();
  return width / (wide ? 2 : 1) >= ROOMY_WIDTH * fontScale;
}
