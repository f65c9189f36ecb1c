import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import type { LocationAccess } from '../../../services/map';
import { OtherWays } from '../OtherWays';

export function NoLocation({ access, onRetry }: { access: Exclude<LocationAccess, 'precise'>; onRetry(): unknown }) {
  const { t } = useTranslation();
  const { openSettings } = useServices().location;
  const [explained, setExplained] = useState(false);
  return (
    <Blank
      icon="locate-outline"
      tone="warning"
      title={t(`map.location.${access}`)}
      text={`${t('fields.drive.whyLocation')} ${t(`map.location.${access}Help`)}`}
    >
      <Row wrap align="stretch">
        <Button fill look="pale" label={t('common.tryAgain')} onPress={onRetry} />
        <Button fill label={t('map.location.openSettings')} onPress={openSettings ?? (() => setExplained(true))} />
      </Row>
      {explained && <Notice text={t('map.location.browserSteps')} />}
      <OtherWays />
    </Blank>
  );
}
