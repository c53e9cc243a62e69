import {randomUUID} from 'expo-crypto';
import {useRef, useState} from 'react';
import useWrite from '../../../hooks/useWrite';
import {request} from '../../../services/signIn/session';
import {copiesUrl} from '../../../store/copiesApi';
import {changedEventTags, hostEventUrl} from '../../../store/hostApi';
import {isOutcomeUnknown} from '../../../utils/errors';
import {bodyOf, differ} from './formValues';
import {askAboutAnother, askAboutCopies, askAboutMove} from './saveQuestions';

const NOTHING_AT_STAKE = {applicantCount: 0, totalKrw: 0};
const BACKED_OUT = {ok: false};
const FIRST_VERSION = 1;

// Never a saved answer: a save must not act on what was true earlier.
const readThen = (url, next) => request({url}).then(next, error => ({error}));

/**
 * `save(values, base, status)` creates an event, or edits the version that `base` names. It resolves
 * as a write does, or with `overtaken: {base, by}` if someone has saved since.
 */
export default function useSaveEvent(event, keptId) {
  const [id, setId] = useState(() => event?.id ?? keptId ?? randomUUID());
  const unheardValues = useRef(null);
  const write = useWrite((method, url, data) => ({
    method,
    url,
    data,
    invalidates: saved => [
      ...changedEventTags(saved.id),
      ...(data.laterCopies ? ['HostEvents', 'Event'] : []),
    ],
  }));

  // It first claims that nothing is at stake. If the server knows better, the host is asked.
  async function edit(data, base) {
    const result = await write.run('PATCH', hostEventUrl(id), {
      expectedStake: NOTHING_AT_STAKE,
      version: base.version,
      ...data,
    });
    const code = result.error?.code;
    if (code === 'stale_version')
      return readThen(hostEventUrl(id), by => ({overtaken: {base, by}}));
    return code === 'stake_changed'
      ? editOnceAnswered(askAboutMove(result.error), data, base)
      : result;
  }

  async function editOnceAnswered(question, data, base) {
    const answer = await question;
    return answer ? edit({...data, ...answer}, base) : BACKED_OUT;
  }

  async function post(values, {status = 'draft', ...data}, newId) {
    const result = await write.run('POST', '/host/events', {
      ...data,
      status,
      id: newId,
    });
    if (result.error && isOutcomeUnknown(result.error))
      unheardValues.current = {...values, status};
    return result;
  }

  async function create(values, data) {
    const result = await post(values, data, id);
    if (result.error?.code !== 'event_exists') return result;
    if (unheardValues.current)
      return edit(data, {
        version: FIRST_VERSION,
        values: unheardValues.current,
      });
    // It went through before a restart, and by now the host may be writing a different event.
    if (!(await askAboutAnother())) return BACKED_OUT;
    const anotherId = randomUUID();
    setId(anotherId);
    return post(values, data, anotherId);
  }

  function save(values, base, status) {
    const data = {...bodyOf(values, event), status};
    if (!base.version) return create(values, data);
    if (!differ(values, base.values)) return edit(data, base);
    return readThen(copiesUrl(id), ({items}) =>
      editOnceAnswered(askAboutCopies(items), data, base),
    );
  }

  return {id, save, checking: write.checking};
}
