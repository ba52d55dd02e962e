import type { Language } from '@hcs/core/languages';
import { plusDays } from '@hcs/core/planner/days';
import { loadTemplates } from '@hcs/core/templates/catalogue';
import { markDoneOn } from '../../mobile/src/actions/completions';
import { addRooms } from '../../mobile/src/actions/rooms';
import { loadWording } from '../../mobile/src/locales/wording';
import type { TestDevice } from '../../mobile/test/device';

/** Adds a task from a template and returns its id. */
export async function addTemplate(
  device: TestDevice,
  roomId: string,
  templateId: string,
  language: Language = 'en',
) {
  const template = (await loadTemplates(language)).find(({ id }) => id === templateId);
  if (!template) throw new Error(`No template is called ${templateId}`);
  const { name, minutes, energy, frequency, hazards, steps } = template;
  return device.addTask(roomId, { name, minutes, energy, frequency, hazards, steps, templateId });
}

export function doneDaysAgo(device: TestDevice, taskId: string, days: number) {
  return markDoneOn(device.board, taskId, plusDays(device.board.state.today, -days));
}

/** "Descale kettle" 13 days overdue and "Wipe counters" in the kitchen, "Clean the toilet" in the bathroom. */
export async function smallHome(device: TestDevice, language: Language = 'en') {
  const { t } = await loadWording(language);
  const kinds = ['kitchen', 'bathroom'] as const;
  const [kitchen, bathroom] = await addRooms(
    device.board,
    kinds.map((kind) => ({ kind, name: t(`roomKinds.${kind}`) })),
  );
  const kettle = await addTemplate(device, kitchen, 'descale-kettle', language);
  const counters = await addTemplate(device, kitchen, 'wipe-counters', language);
  const toilet = await addTemplate(device, bathroom, 'clean-toilet', language);
  await doneDaysAgo(device, kettle, 43);
  return { kitchen, bathroom, kettle, counters, toilet };
}
