import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/theme';
import RowAction from '../controls/RowAction';
import { announce } from '../feedback/announce';
import { asideOf, ASIDES } from './asides';
import { lineName } from './basketText';

/** Swap, Have it and Remove, or Undo once the line is crossed off. */
export default function LineActions({ line, edit, onLeave }) {
  const navigation = useNavigation();
  const { id: lineId, itemIds } = line;
  const name = lineName(line);
  const aside = asideOf(line);

  // The button that was tapped becomes Undo, under the same key, so that it keeps the focus.
  if (aside) {
    const { state, back } = ASIDES[aside];
    return [
      <RowAction
        key={aside}
        icon="undo"
        label="Undo"
        subject={`${name}, ${state.toLowerCase()}`}
        color={colors.deepGreen}
        onPress={() =>
          edit([{ itemIds, ...back.change }]) && announce(`${name} is back in the basket`)
        }
      />,
    ];
  }
  return [
    line.productId && (
      <RowAction
        key="swap"
        icon="swap-horizontal"
        label="Swap"
        subject={name}
        onPress={() => {
          onLeave();
          navigation.navigate('Swap', { lineId });
        }}
      />
    ),
    ...Object.entries(ASIDES).map(([key, { icon, label, state, change }]) => (
      <RowAction
        key={key}
        {...{ icon, label }}
        subject={name}
        onPress={() =>
          edit([{ itemIds, ...change }], { crossesOff: true }) && announce(`${name}: ${state}`)
        }
      />
    )),
  ];
}
