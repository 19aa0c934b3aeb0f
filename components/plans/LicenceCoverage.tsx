import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LicenceCard } from '@/components/licences/LicenceCard';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { checkLicenceCoverage } from '@/domain/licences/validity';
import { useFormat } from '@/hooks/useFormat';
import { useLicences } from '@/hooks/useLicences';
import type { JurisdictionId } from '@/types/jurisdiction';
import type { LocalDate } from '@/types/measures';
import type { WaterMode } from '@/types/water';

interface LicenceCoverageProps {
  jurisdictionId: JurisdictionId;
  mode: WaterMode;
  dates: readonly LocalDate[];
}

export function LicenceCoverage({ jurisdictionId, mode, dates }: LicenceCoverageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const licences = useLicences();
  if (!licences) return null;
  const { matches, uncoveredDates } = checkLicenceCoverage(licences, jurisdictionId, dates);
  const [firstUncoveredDate] = uncoveredDates;

  function renderVerdict() {
    if (firstUncoveredDate === undefined) {
      return (
        <Row
          leading={<Icon name="check-circle" tone="accent" />}
          title={t('planning.licence.covered')}
          detail={t('planning.licence.checkWater')}
        />
      );
    }
    if (matches.length > 0) {
      return (
        <Row
          leading={<Icon name="alert-outline" tone="fair" />}
          title={t('planning.licence.partial', { count: uncoveredDates.length })}
          detail={t('planning.licence.firstGap', {
            date: format.date(firstUncoveredDate, 'medium'),
          })}
        />
      );
    }
    return (
      <Row
        leading={<Icon name="information-outline" tone="soft" />}
        title={t('planning.licence.none')}
        detail={t(`planning.jurisdiction.${jurisdictionId}.${mode}.permit`)}
      />
    );
  }
  return (
    <Panel
      label={t('planning.licence.heading')}
      action={<TextLink label={t('licences.title')} onPress={() => router.push('/licences')} />}
    >
      {renderVerdict()}
      {matches.map((licence) => (
        <LicenceCard key={licence.id} licence={licence} />
      ))}
      {uncoveredDates.length > 0 && (
        <Button
          variant="quiet"
          icon="plus"
          label={t('licences.add')}
          onPress={() => router.push({ pathname: '/licences/new', params: { jurisdictionId } })}
        />
      )}
    </Panel>
  );
}
