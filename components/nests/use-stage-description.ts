import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Egg from 'lucide-react-native/icons/egg';
import EggOff from 'lucide-react-native/icons/egg-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {NestProgress, NestStage} from '../../models/nest-stage';
import type {ColorToken} from '../../stylesheets/themes';
import type {IconComponent} from '../generic/Icon';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';

interface StageStyle {
  icon: IconComponent;
  color: ColorToken;
}

interface StageDescription extends StageStyle {
  label: string;
  /** When the nest hatched or should hatch; null if neither applies. */
  schedule: string | null;
}

const STYLE_BY_STAGE: Record<NestStage, StageStyle> = {
  incubating: {icon: Egg, color: 'primary'},
  due: {icon: BellRing, color: 'warning'},
  overdue: {icon: TriangleAlert, color: 'error'},
  emerged: {icon: ICON_BY_TYPE.emergence, color: 'success'},
  ready_to_excavate: {icon: ICON_BY_TYPE.excavation, color: 'success'},
  finished: {icon: CircleCheck, color: 'success'},
  lost: {icon: EggOff, color: 'error'},
};

export function useStageDescription({
  stage,
  hatchWindow,
  emergenceDate,
}: NestProgress): StageDescription {
  const {t} = useTranslation();
  const {formatDayAndMonth} = useFormatters();
  const formatDay = (date: string): string =>
    formatDayAndMonth(date).replace(/ /g, '\u00A0');

  function formatSchedule(): string | null {
    if (emergenceDate) {
      return t('nests.schedule.emerged', {
        date: formatDay(emergenceDate),
      });
    }
    const endDate = formatDay(hatchWindow.endDate);
    switch (stage) {
      case 'incubating':
      case 'due':
        return hatchWindow.startDate
          ? t('nests.schedule.window', {
              startDate: formatDay(hatchWindow.startDate),
              endDate,
            })
          : t('nests.schedule.openWindow', {endDate});
      case 'overdue':
      case 'ready_to_excavate':
        return t('nests.schedule.closedWindow', {endDate});
      default:
        return null;
    }
  }

  return {
    ...STYLE_BY_STAGE[stage],
    label: t(`nests.stages.${stage}`),
    schedule: formatSchedule(),
  };
}
