import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventOverview, LandOverview } from '../../models/read-models';
import { useEventList } from '../events/use-event-list';
import { useFindList } from '../finds/use-find-list';
import { SearchableList } from './SearchableList';
import { TabBar } from './TabBar';

const TABS = ['events', 'finds'] as const;

type Props = {
  land: LandOverview;
  /** Newest first. */
  events: EventOverview[];
  header: ReactElement;
  /** Follows the events. */
  footer: ReactElement;
};

/** A land's Events and Finds tabs, which scroll with `header`. */
export const LandLists = ({
  land,
  events,
  header,
  footer,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('events');
  const eventList = useEventList(events, footer);
  const findList = useFindList(land.id);
  const counts = { events: events.length, finds: land.findCount };
  const headerWithTabs = (
    <>
      {header}
      {events.length > 0 && (
        <TabBar
          tabs={TABS.map(value => {
            const label = t(`counts.${value}`, { count: counts[value] });
            return {
              value,
              label,
              accessibilityLabel: t(`tabs.${value}`, { label }),
            };
          })}
          value={selectedTab}
          onChange={setSelectedTab}
        />
      )}
    </>
  );
  // Both branches are the same component, so a change of tab keeps the header's map mounted.
  return selectedTab === 'finds' && events.length > 0 ? (
    <SearchableList header={headerWithTabs} {...findList} />
  ) : (
    <SearchableList header={headerWithTabs} {...eventList} />
  );
};
