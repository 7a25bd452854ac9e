import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { crossOff } from '../../store/basket/crossedOff';
import { colors } from '../../styles/theme';
import { announce } from '../announce';
import RowAction from '../RowAction';

export const WAYS_OUT = {
  have: { icon: 'home-outline', label: 'Have it', state: 'Already have' },
  removed: { icon: 'delete-outline', label: 'Remove', state: 'Removed' },
};

/**
 * Swap, Have it and Remove, or Undo once the line is crossed off. It takes no figures, so a change
 * of quantity doesn't draw it again. `swapScreen` is null for a line with no product.
 */
function LineActions({ lineId, name, swapScreen, crossedOff, edit }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  // The button that was tapped becomes Undo, under the same key, so that it keeps the focus.
  if (crossedOff) {
    return [
      <RowAction
        key={crossedOff.fold}
        icon="undo"
        label="Undo"
        subject={`${name}, ${WAYS_OUT[crossedOff.fold].state.toLowerCase()}`}
        color={colors.deepGreen}
        onPress={() => edit(crossedOff.undo) && announce(`${name} is back in the basket`)}
      />,
    ];
  }
  return [
    swapScreen && (
      <RowAction
        key="swap"
        icon="swap-horizontal"
        label="Swap"
        subject={name}
        onPress={() => navigation.navigate(swapScreen, { lineId })}
      />
    ),
    ...Object.entries(WAYS_OUT).map(([fold, { icon, label, state }]) => (
      <RowAction
        key={fold}
        {...{ icon, label }}
        subject={name}
        onPress={() => edit(dispatch(crossOff(lineId, fold))) && announce(`${name}: ${state}`)}
      />
    )),
  ];
}

export default memo(LineActions);
