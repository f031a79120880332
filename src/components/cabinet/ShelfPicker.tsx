// A sheet that picks a cabinet, or Unfiled.
import React from 'react';
import { useJournal } from '../../hooks/runtime';
import type { SheetControl } from '../../hooks/useSheet';
import { useShelfLook } from '../../hooks/useShelfLook';
import { shelfOf } from '../../journal/filing';
import { selectCabinets } from '../../store/selectors';
import type { Shelf } from '../../types/model';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';

interface ChoiceProps {
  shelf: Shelf;
  chosen: boolean;
  onPress: () => void;
}

const ShelfChoice: React.FC<ChoiceProps> = ({ shelf, ...rest }) => {
  const { name, glyph, colour } = useShelfLook(shelf);
  return <TileRow label={name} glyph={glyph} colour={colour} {...rest} />;
};

interface Props {
  control: SheetControl;
  title: string;
  chosen?: Shelf;
  onChoose: (shelf: Shelf) => void;
  /** Rows above and below the cabinets. */
  first?: React.ReactNode;
  last?: React.ReactNode;
}

export const ShelfPicker: React.FC<Props> = ({
  control,
  title,
  chosen,
  onChoose,
  first,
  last,
}) => {
  const cabinets = useJournal(selectCabinets);
  const choose = (shelf: Shelf): void => {
    onChoose(shelf);
    void control.hide();
  };
  return (
    <Sheet control={control} title={title}>
      {first}
      {[shelfOf(), ...cabinets.map(({ id }) => shelfOf(id))].map(shelf => (
        <ShelfChoice
          key={shelf}
          shelf={shelf}
          chosen={shelf === chosen}
          onPress={() => choose(shelf)}
        />
      ))}
      {last}
    </Sheet>
  );
};
