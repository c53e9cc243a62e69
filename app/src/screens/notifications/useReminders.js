import {useEffect} from 'react';
import {isUnpaid} from '../../../../rules/application.js';
import {isStaff} from '../../../../rules/staff.js';
import useUser from '../../hooks/useUser';
import {askToNotify} from '../../services/notifications/PushService';
import {remindersOf} from '../../services/notifications/reminders';
import useLocalReminders from '../../services/notifications/useLocalReminders';
import {ANSWER_ONLY} from '../../store/api';
import {useMyApplicationsInfiniteQuery} from '../../store/applicationsApi';
import {itemsOf} from '../../store/paging';

/** Keeps the device's reminders equal to the person's applications, and asks leave to show them. */
export default function useReminders() {
  const {currentData} = useMyApplicationsInfiniteQuery('upcoming', ANSWER_ONLY);
  const upcoming = itemsOf(currentData);
  const reminders = currentData && remindersOf(upcoming);
  useLocalReminders('reminder', reminders?.reminder);
  useLocalReminders('answer_due', reminders?.answer_due);
  useLocalReminders('wait_ends', reminders?.wait_ends);

  // Not over the payment screen, and not before there is something to hear about.
  const expectsNews = isStaff(useUser()) || !upcoming.every(isUnpaid);
  useEffect(() => {
    if (expectsNews) askToNotify();
  }, [expectsNews]);
}
