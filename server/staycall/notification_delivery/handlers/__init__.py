"""One function for each kind of outbox event.

A handler runs in the transaction that marks its event delivered, so what it stores and publishes
exists exactly once. It reads the current state, and says nothing that is no longer true.
"""
