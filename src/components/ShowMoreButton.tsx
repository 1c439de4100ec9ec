import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** The footer of a paged list. Renders nothing after the last page. */
export function ShowMoreButton({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={t('showMore')}
      variant="surface"
      className="mt-2.5"
      isPending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
