package devserver

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/phone"
)

// newControlHandler returns the routes with which the preview and the tests reach the stand-ins.
func (s *Server) newControlHandler() http.Handler {
	router := gin.New()
	router.Use(allowPreviewOrigin())
	router.GET("/addresses", func(c *gin.Context) { c.JSON(http.StatusOK, s.Addresses) })
	router.GET("/sms", s.listTextMessages)
	router.GET("/relay", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": s.StandIns.Relay.ListMails()}) })
	router.POST("/clock", handleCommand(s.advanceClock))
	router.POST("/outages", handleCommand(s.setOutages))
	router.POST("/quota", handleCommand(s.setQuota))
	router.POST("/mails", handleCommand(s.deliverMail))
	router.POST("/provider-password", handleCommand(s.changeProviderPassword))
	return router
}

// handleCommand decodes a JSON body for run, and answers 204, or 400 with the error's text.
func handleCommand[Body any](run func(c *gin.Context, body Body) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body Body
		err := c.ShouldBindJSON(&body)
		if err == nil {
			err = run(c.Copy(), body)
		}
		if err != nil {
			c.String(http.StatusBadRequest, err.Error())
			return
		}
		c.Status(http.StatusNoContent)
	}
}

// listTextMessages returns the messages to the query's phone, or without one, to every number.
func (s *Server) listTextMessages(c *gin.Context) {
	if c.Query("phone") == "" {
		c.JSON(http.StatusOK, gin.H{"items": s.StandIns.SMS.ListAllMessages()})
		return
	}
	number, err := phone.Parse(c.Query("phone"))
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	c.JSON(http.StatusOK, gin.H{"items": s.StandIns.SMS.ListMessages(number)})
}

type clockCommand struct {
	AdvanceSeconds int `json:"advanceSeconds"`
}

func (s *Server) advanceClock(_ *gin.Context, command clockCommand) error {
	s.StandIns.Clock.Advance(time.Duration(command.AdvanceSeconds) * time.Second)
	return nil
}

// setOutages takes down the stand-ins whose name maps to true, and brings the others up.
func (s *Server) setOutages(_ *gin.Context, isDownByName map[string]bool) error {
	for name, service := range map[string]*standin.HTTPService{
		"sms":     &s.StandIns.SMS.HTTPService,
		"ai":      &s.StandIns.LLM.HTTPService,
		"speech":  &s.StandIns.FunASR.HTTPService,
		"carrier": &s.StandIns.Carrier.HTTPService,
	} {
		service.IsDown.Store(isDownByName[name])
	}
	s.StandIns.LLM.FailsMidStream.Store(isDownByName["aiMidStream"])
	s.StandIns.Relay.IsDown.Store(isDownByName["relay"])
	s.StandIns.Provider.IsDown.Store(isDownByName["provider"])
	return nil
}

type quotaCommand struct {
	Phone      string `json:"phone"`
	QuotaBytes int64  `json:"quotaBytes"`
}

func (s *Server) setQuota(c *gin.Context, command quotaCommand) error {
	number, err := phone.Parse(command.Phone)
	if err != nil {
		return err
	}
	return s.App.DB.WithContext(c).Exec("UPDATE users SET storage_quota_bytes = ? WHERE phone = ?", command.QuotaBytes, number).Error
}

type providerPasswordCommand struct {
	Address  string `json:"address"`
	Password string `json:"password"`
}

// changeProviderPassword also ends the mailbox's sessions, as a real provider does.
func (s *Server) changeProviderPassword(_ *gin.Context, command providerPasswordCommand) error {
	mailbox := s.StandIns.Provider.GetMailbox(command.Address)
	mailbox.SetPassword(command.Password)
	mailbox.EndSessions()
	return nil
}
