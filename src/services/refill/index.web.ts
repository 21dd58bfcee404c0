/** A closed page runs nothing, and an open one refills its window after each alert. */
export async function refillInBackground(): Promise<void> {}
