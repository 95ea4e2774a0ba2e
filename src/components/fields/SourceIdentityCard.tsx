import { useState } from 'react';

import type { FieldError } from '@/logic/fieldErrors';
import type { BadgeColor } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';

import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { SourceBadge } from '../pricing/SourceBadge';

import { BadgeColorPicker } from './BadgeColorPicker';
import { FieldMessage } from './FieldMessage';
import { TextField } from './TextField';

interface SourceIdentity {
  name: string;
  badgeColor: BadgeColor;
}

interface SourceIdentityCardProps extends SourceIdentity {
  placeholder: string;
  error?: FieldError;
  onChange: (changes: Partial<SourceIdentity>) => void;
}

/** The name and badge color of a profile or a structure. */
export function SourceIdentityCard({
  name,
  badgeColor,
  placeholder,
  error,
  onChange,
}: SourceIdentityCardProps) {
  const { t } = useLocalizer();
  const [isPickingColor, setIsPickingColor] = useState(false);
  return (
    <Card>
      <Row align="flex-end">
        <TextField
          isFlexible
          label={t('common.name')}
          placeholder={placeholder}
          value={name}
          isInvalid={error !== undefined}
          onChangeText={(text) => onChange({ name: text })}
        />
        <Touchable
          aria-label={t('common.badgeColor')}
          aria-expanded={isPickingColor}
          onPress={() => setIsPickingColor(!isPickingColor)}
        >
          <SourceBadge source={{ name, badgeColor }} size="large" />
        </Touchable>
      </Row>
      <FieldMessage error={error} />
      {isPickingColor && (
        <BadgeColorPicker
          value={badgeColor}
          onChange={(color) => onChange({ badgeColor: color })}
        />
      )}
    </Card>
  );
}
