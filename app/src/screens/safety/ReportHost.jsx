import {useEffect} from 'react';
import useObservable from '../../hooks/useObservable';
import {openReport} from '../../components/safety/report';
import ReportSheet from './ReportSheet';

export default function ReportHost() {
  const opened = useObservable(openReport);
  // A report left open at sign-out must not greet the next person.
  useEffect(() => () => openReport.get()?.settle(false), []);
  return opened && <ReportSheet key={opened.target.targetId} {...opened} />;
}
