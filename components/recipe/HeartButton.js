import { useDispatch, useSelector } from 'react-redux';
import { selectIsFavourite, toggleFavourite } from '../../store/favourites';
import { colors } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import { notifyError } from '../feedback/notices';

export default function HeartButton({ recipe, size = 26, style }) {
  const dispatch = useDispatch();
  const saved = useSelector((state) => selectIsFavourite(state, recipe.id));

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${recipe.title}`}
      color={saved ? colors.heart : colors.outline}
      size={size}
      onPress={() => dispatch(toggleFavourite(recipe)).catch(notifyError)}
      style={style}
    />
  );
}
