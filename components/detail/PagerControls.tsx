import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Row} from '../../stylesheets/layout';
import {CaptionText} from '../../stylesheets/typography';
import {IconButton} from '../generic/IconButton';
import {useFormatters} from '../generic/use-formatters';

interface PagerControlsProps {
  index: number;
  pageCount: number;
  previousLabel: string;
  nextLabel: string;
  onChangeIndex(index: number): void;
}

/** The alternative to swiping a `Pager`. */
export function PagerControls({
  index,
  pageCount,
  previousLabel,
  nextLabel,
  onChangeIndex,
}: PagerControlsProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const formatPosition = (pageIndex: number): string =>
    t('detail.position', {
      position: formatNumber(pageIndex + 1),
      total: formatNumber(pageCount),
    });

  function openPage(pageIndex: number): void {
    onChangeIndex(pageIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(pageIndex));
  }

  return (
    <Row $justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={index === 0}
        onPress={() => openPage(index - 1)}
      />
      <CaptionText $align="center">{formatPosition(index)}</CaptionText>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={index === pageCount - 1}
        onPress={() => openPage(index + 1)}
      />
    </Row>
  );
}
