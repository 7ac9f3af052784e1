export function shownName({ name, sample }) {
  return sample ? `${name} (sample)` : name;
}

export function rewardText({ rewardLabel, rewardAmount }, money) {
  return [rewardLabel, rewardAmount && money(rewardAmount)].filter(Boolean).join(" · ");
}
