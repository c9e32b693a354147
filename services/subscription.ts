/** Removes the listener that the call which returned it added. */
export type Unsubscribe = () => void;
