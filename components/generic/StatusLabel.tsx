import type {ReactElement} from 'react';
import {Row} from '../../stylesheets/layout';
import type {ColorToken} from '../../stylesheets/themes';
import {CaptionText} from '../../stylesheets/typography';
import {Icon, type IconComponent} from './Icon';

interface StatusLabelProps {
  icon: IconComponent;
  label: string;
  color: ColorToken;
}

/** A state as a word with an icon, so that color is never the only cue. */
export function StatusLabel({
  icon,
  label,
  color,
}: StatusLabelProps): ReactElement {
  return (
    <Row $gap={4}>
      <Icon icon={icon} color={color} size={15} />
      <CaptionText $color={color} $font="semiBold">
        {label}
      </CaptionText>
    </Row>
  );
}
