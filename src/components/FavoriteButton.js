import { useTranslation } from 'react-i18next';

import { useFavorite } from '../hooks/useFavorites';
import { IconButton } from './IconButton';

/** `item` is the verse or meditation, and `name` identifies it to a screen reader. */
export function FavoriteButton({ kind, item, name, variant = 'plain' }) {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(kind, item);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      variant={variant}
      color={isFavorite && variant === 'plain' ? 'favorite' : undefined}
      label={t('common.favorite', { name })}
      role="checkbox"
      aria-checked={isFavorite}
      onPress={toggleFavorite}
    />
  );
}
