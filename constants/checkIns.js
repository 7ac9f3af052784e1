export const MOOD_TAGS = ["tired", "bored", "stressed", "happy", "social"];
