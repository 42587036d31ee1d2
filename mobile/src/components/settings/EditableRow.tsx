import { useState, type ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface Props extends Omit<ListRowProps, 'onPress'> {
  /** Otherwise the row only shows its value. */
  editable: boolean;
  /** The sheet that a tap opens. */
  sheet: (close: () => void) => ReactNode;
}

export function EditableRow({ editable, sheet, ...row }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={editable ? () => setOpen(true) : undefined} />
      {open && sheet(() => setOpen(false))}
    </>
  );
}
