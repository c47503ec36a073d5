// Loaded into the server's process, so that tests and benchmarks can ask what it has used.
process.on('SIGUSR2', () => console.log(JSON.stringify(process.resourceUsage())));
