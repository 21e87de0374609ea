package main

import (
	"context"
	"errors"
	"fmt"

	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/operator"
)

func manageOperator(ctx context.Context, instance *app.App, arguments []string) error {
	if len(arguments) != 2 {
		return errors.New(usage)
	}
	action, name := arguments[0], arguments[1]
	switch action {
	case "add":
		password := operator.GeneratePassword()
		if err := instance.Operators.AddOperator(ctx, name, password); err != nil {
			return err
		}
		fmt.Printf("Password of %s, shown only now: %s\n", name, password)
		return nil
	case "remove":
		return instance.Operators.RemoveOperator(ctx, name)
	default:
		return errors.New(usage)
	}
}
