export function bandOf(score) {
  if (score >= 70) return "ready";
  return score >= 40 ? "steady" : "low";
}
