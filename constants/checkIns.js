export const MOOD_TAGS = ["tired", "bored", "stressed", "happy", "social"];

/** Moods 1 to 5. */
export const MOOD_NAMES = ["Awful", "Low", "Okay", "Good", "Great"];
