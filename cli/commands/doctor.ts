import { examine } from '../../server/services/doctor/examine';

const NAME_WIDTH = 13;

export async function doctor(): Promise<void> {
  const findings = await examine(process.env);
  for (const { name, state, remark } of findings) {
    const said = remark ? `${state}. ${remark.replaceAll('\n', `\n${' '.repeat(NAME_WIDTH)}`)}` : state;
    console.log(name.padEnd(NAME_WIDTH) + said);
  }
  if (findings.some(({ state }) => state === 'wrong')) process.exitCode = 1;
}
