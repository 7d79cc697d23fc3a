import {useTranslation} from 'react-i18next';

import {Button} from './Button';

type ShowMoreButtonProps = {pages: {hasMore: boolean; loadMore: () => void}};

/** Loads the next page of a list that is not virtualized. Renders nothing on the last page. */
export const ShowMoreButton = ({pages}: ShowMoreButtonProps) => {
  const {t} = useTranslation();
  return pages.hasMore && <Button label={t('showMore')} variant="link" onPress={pages.loadMore} />;
};
