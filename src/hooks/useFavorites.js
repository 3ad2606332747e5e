import { useQuery } from '@tanstack/react-query';

import { useAction } from './useAction';
import { useServices } from './useServices';

const toSet = (ids) => new Set(ids);
const NO_IDS = new Set();

export function useFavoriteIds(kind) {
  const { favorites } = useServices();
  const query = useQuery({
    queryKey: ['favorites', 'ids', kind],
    queryFn: () => favorites.listIds(kind),
    select: toSet,
  });
  return query.data ?? NO_IDS;
}

export function useFavoriteItems(kind) {
  const { favorites } = useServices();
  return useQuery({
    queryKey: ['favorites', 'items', kind],
    queryFn: () => favorites.listItems(kind),
  });
}

export function useFavorite(kind, item) {
  const { favorites } = useServices();
  const isFavorite = useFavoriteIds(kind).has(item.id);
  const toggle = useAction(() => favorites.setFavorite(kind, item, !isFavorite));
  return { isFavorite, toggleFavorite: toggle.run };
}
