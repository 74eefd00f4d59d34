import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { createAgency, type ServerHandle } from '../support/agency';
import { assignMember, createShift } from '../support/scheduling';

/** An agency with one worker, drafted onto a shift a week from the server's time. */
export async function createDraftRota(server: ServerHandle) {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const shift = await createShift(agency, {
    start: addMilliseconds(server.services.clock.getNow(), 7 * DAY_MS).replace(
      /T.*/,
      'T09:00:00.000Z',
    ),
  });
  await assignMember(agency, shift, worker);
  return { agency, worker, shift, rotaPath: `/rotas/${shift.rotaId}` };
}
