package localservice

import (
	"context"
	"path/filepath"
)

// Redis is a redis-server that keeps nothing on disk, so a restart also flushes it.
type Redis struct {
	*Process
	Address string
}

// StartRedis runs redis-server with its log in directory.
func StartRedis(ctx context.Context, directory string) (*Redis, error) {
	ports, err := FindFreePorts(ctx, 1)
	if err != nil {
		return nil, err
	}
	address := "127.0.0.1:" + ports[0]
	redis := &Redis{Address: address, Process: &Process{
		Program:    "redis-server",
		Arguments:  []string{"--bind", "127.0.0.1", "--port", ports[0], "--save", "", "--dir", directory},
		LogPath:    filepath.Join(directory, "redis.log"),
		CheckReady: NewPortCheck(address),
	}}
	return redis, redis.Start(ctx)
}
