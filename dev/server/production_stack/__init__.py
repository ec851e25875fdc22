"""The production processes on loopback, for the integration tests and the benchmarks."""
