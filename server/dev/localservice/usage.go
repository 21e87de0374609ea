package localservice

import (
	"time"

	"github.com/prometheus/procfs"
)

// Usage is what a process has consumed. It is read from /proc, so it needs Linux.
type Usage struct {
	CPUTime           time.Duration
	ResidentBytes     uint64
	PeakResidentBytes uint64
}

// GetUsage returns the usage of the program's current run.
func (p *Process) GetUsage() (Usage, error) {
	process, err := procfs.NewProc(p.GetPID())
	if err != nil {
		return Usage{}, err
	}
	statistics, err := process.Stat()
	if err != nil {
		return Usage{}, err
	}
	status, err := process.NewStatus()
	cpuTime := time.Duration(statistics.CPUTime() * float64(time.Second))
	return Usage{CPUTime: cpuTime, ResidentBytes: status.VmRSS, PeakResidentBytes: status.VmHWM}, err
}
