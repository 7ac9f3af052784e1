import { createHash } from "node:crypto";

/** Random draws that depend only on the seed. */
export function diceFor(seed) {
  let count = 0;
  const bytes = () => createHash("md5").update(`${seed}:${count++}`).digest();
  const unit = () => (bytes().readUInt32BE() + 0.5) / 2 ** 32;
  const normal = () => Math.sqrt(-2 * Math.log(unit())) * Math.cos(2 * Math.PI * unit());
  const whole = (least, most) => least + Math.floor(unit() * (most - least + 1));
  return {
    whole,
    chance: (probability) => unit() < probability,
    pick: (choices) => choices[whole(0, choices.length - 1)],
    /** Log-normal: as likely to be double the median as half of it. */
    around: (median, spread) => median * Math.exp(spread * normal()),
    id: () =>
      bytes()
        .toString("hex")
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
  };
}
