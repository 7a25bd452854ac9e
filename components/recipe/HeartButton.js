import { useDispatch, useSelector } from 'react-redux';
import { selectIsFavourite, toggleFavourite } from '../../store/favourites';
import { colors } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import { notifyError } from '../feedback/notices';

/** A withdrawn recipe has no heart. One that was saved can only be removed. */
export default function HeartButton({ recipe, size = 26, style }) {
  const dispatch = useDispatch();
  const saved = useSelector((state) => selectIsFavourite(state, recipe.id));
  const toggle = () => dispatch(toggleFavourite(recipe)).catch(notifyError);

  if (recipe.status !== 'published') {
    const label = `Remove ${recipe.title} from favourites`;
    return saved && <IconButton icon="close" label={label} onPress={toggle} style={style} />;
  }
  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${recipe.title}`}
      color={saved ? colors.heart : colors.outline}
      size={size}
      onPress={toggle}
      style={style}
    />
  );
}
