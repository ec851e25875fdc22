"""One function for each kind of outbox event.

A handler runs in the transaction that marks its event delivered, so what it stores and publishes
exists exactly once. An event can be late, so a handler reads the current state.
"""
