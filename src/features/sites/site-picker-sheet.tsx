import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysSinceSiteUse } from '@/db/dose-sites';
import { SITE_NAMES, type Site } from '@/domain/site';
import { useScreenRequest } from '@/state/screen-request';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { MissingScreen } from '@/ui/missing-screen';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';
import { useFocusCheck } from '@/ui/use-focus-check';

import { getBodySide, type BodySide } from './body-layout';
import { BodyMap } from './body-map';
import { formatLastUse } from './site-text';
import { sitePickerRequestAtom, type SitePickerRequest } from './use-site-picker';

const SIDE_OPTIONS: SegmentOption<BodySide>[] = [
  { value: 'front', title: 'Front' },
  { value: 'back', title: 'Back' },
];

interface SelectionLineProps {
  site: Site | null;
  dayCounts: Map<Site, number>;
}

/** Goes in the footer, because the body map fills the scrolling area of a small phone. */
function SelectionLine({ site, dayCounts }: SelectionLineProps): ReactElement {
  return (
    <View style={styles.selection}>
      {site === null ? (
        <Text color="textSecondary">Tap where you injected</Text>
      ) : (
        <>
          <Text variant="bodyStrong">{SITE_NAMES[site]}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatLastUse(dayCounts.get(site))}
          </Text>
        </>
      )}
    </View>
  );
}

function SitePicker({ doseId, site, confirmTitle, onSubmit }: SitePickerRequest): ReactElement {
  const closeScreen = useCloseScreen();
  const hasFocus = useFocusCheck();
  const dayCounts = useDatabaseQuery(countDaysSinceSiteUse, useToday(), doseId);
  const [selectedSite, setSelectedSite] = useState(site);
  const [side, setSide] = useState(getBodySide(site));

  function submitOnce(submittedSite: Site | null): void {
    if (hasFocus() && onSubmit(submittedSite)) {
      closeScreen();
    }
  }

  return (
    <Sheet
      title="Site"
      subtitle="Days since each was last used"
      footer={
        <>
          <SelectionLine site={selectedSite} dayCounts={dayCounts} />
          <View style={styles.buttons}>
            {site !== null && (
              <Button
                title="Remove"
                label="Remove site"
                variant="neutral"
                onPress={() => submitOnce(null)}
              />
            )}
            <Button
              title={confirmTitle}
              disabled={selectedSite === null}
              style={styles.primaryButton}
              onPress={() => submitOnce(selectedSite)}
            />
          </View>
        </>
      }
    >
      <Card style={styles.card}>
        <SegmentedControl
          label="Side of the body"
          options={SIDE_OPTIONS}
          value={side}
          onChange={setSide}
        />
        <BodyMap
          side={side}
          dayCounts={dayCounts}
          selectedSite={selectedSite}
          onSelect={setSelectedSite}
        />
      </Card>
    </Sheet>
  );
}

export function SitePickerSheet(): ReactElement {
  const request = useScreenRequest(sitePickerRequestAtom);
  return request ? <SitePicker {...request} /> : <MissingScreen />;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  primaryButton: { flex: 1 },
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
